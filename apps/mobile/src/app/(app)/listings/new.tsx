export { NewListingScreen as default } from "@/features/listings/editor/editor-screen";
