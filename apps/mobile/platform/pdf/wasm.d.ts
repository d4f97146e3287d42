/** Metro turns an asset into its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
