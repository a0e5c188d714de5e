declare module '*.wav' {
  /** The bundler's reference to the asset. */
  const source: number | string;
  export default source;
}
