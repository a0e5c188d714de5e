export * from './numberInput';
export * from './units';
