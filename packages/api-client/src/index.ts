export { createApi, type Api, type ApiOptions } from "./http";
export { openChatSocket, type ChatEvents, type ChatSocket } from "./socket";
