import { createContext } from "react";

/** Holds the function that postpones the idle lock. Text inputs call it, because keyboard touches never reach the app. */
export const RecordActivityContext = createContext(() => {});
