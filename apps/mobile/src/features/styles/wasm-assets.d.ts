declare module '*.wasm' {
  const asset: string | number;
  export default asset;
}
