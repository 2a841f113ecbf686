/** As much of XMLHttpRequest as react-native-sse uses, since Node has none. */
export class StreamingRequest {
  static LOADING = 3;
  static DONE = 4;

  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  onerror = () => {};

  #url = '';
  #headers = new Headers();
  #hangUp = new AbortController();

  open(_method: string, url: string) {
    this.#url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.#headers.set(name, value);
  }

  send() {
    this.#receive().catch(() => this.onerror());
  }

  abort() {
    this.#hangUp.abort();
  }

  async #receive() {
    const reply = await fetch(this.#url, { headers: this.#headers, signal: this.#hangUp.signal });
    this.status = reply.status;
    this.readyState = StreamingRequest.LOADING;
    for await (const text of reply.body.pipeThrough(new TextDecoderStream())) {
      this.responseText += text;
      this.onreadystatechange();
    }
    this.readyState = StreamingRequest.DONE;
    this.onreadystatechange();
  }
}
