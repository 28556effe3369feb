declare module 'lucide/dist/esm/icons/*' {
  const shape: import('lucide').IconNode;
  export default shape;
}
