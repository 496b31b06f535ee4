/** Metro turns an imported asset into its id in the asset registry. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
