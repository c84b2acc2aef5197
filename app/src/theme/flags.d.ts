declare module 'country-flag-icons/string/1x1/*' {
  const svg: string;
  export default svg;
}
