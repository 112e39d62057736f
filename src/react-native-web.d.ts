declare module 'react-native-web' {
  /** Makes a DOM element from React Native's styles and roles. The package ships no types. */
  export function unstable_createElement(tag: string, props: object): import('react').ReactElement;
}
