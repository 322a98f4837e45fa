// Metro turns an imported asset into its numeric module id.
declare module '*.mp4' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pdf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}
