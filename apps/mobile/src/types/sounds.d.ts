declare module "*.wav" {
  /** Metro's number for a bundled asset. */
  const asset: number;
  export default asset;
}
