/** In a browser, Metro gives an asset as its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
