export * from "./accounts";
export * from "./dog";
export * from "./routine";
export * from "./sync";
