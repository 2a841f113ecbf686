/** No reply came from our server: no signal, a timeout, or a proxy's page in its place. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(message = 'Can’t reach the server') {
    super(message);
  }
}
