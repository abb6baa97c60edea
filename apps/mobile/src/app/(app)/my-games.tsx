export { MyGamesScreen as default } from "@/features/listings/my-games-screen";
