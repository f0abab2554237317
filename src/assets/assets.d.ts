declare module '*.m4a' {
  /** Pass it to `Video` as `source={{uri: asset}}`. Metro gives an asset id, and Vite a URL. */
  const asset: string;
  export default asset;
}
