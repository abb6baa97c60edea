import "react-native-svg";

// Phosphor's per-icon entries are TypeScript source, which passes this web-only prop.
declare module "react-native-svg" {
  // oxlint-disable-next-line typescript/consistent-type-definitions -- only interfaces merge
  interface SvgProps {
    className?: string;
  }
}
