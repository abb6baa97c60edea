export { redirectSystemPath } from "@/features/shell/deep-links";
