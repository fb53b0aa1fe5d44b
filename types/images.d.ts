declare module '*.png' {
  /** The bundler's id of the file. */
  const asset: number;
  export default asset;
}
