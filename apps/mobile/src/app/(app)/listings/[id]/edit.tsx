export { EditListingScreen as default } from "@/features/listings/editor/editor-screen";
