export * from "./characters";
export * from "./chat";
export * from "./listings";
export * from "./reports";
export * from "./users";
