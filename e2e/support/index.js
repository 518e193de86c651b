export { expect } from "@playwright/test";

export * from "./accounts";
export * from "./admin";
export * from "./assessment";
export * from "./casework";
export * from "./checkScreen";
export * from "./createApiClient";
export * from "./fixtures";
export * from "./locators";
export * from "./longContent";
export * from "./messages";
export * from "./navigation";
export * from "./phone";
export * from "./sampleData";
export * from "./sendRequest";
export * from "./signIn";
