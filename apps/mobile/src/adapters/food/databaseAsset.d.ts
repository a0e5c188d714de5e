// Metro resolves an imported asset to its numeric module id.
declare module '*.db' {
  const moduleId: number;
  export default moduleId;
}
