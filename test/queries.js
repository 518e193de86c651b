import { screen } from "@testing-library/react-native";

export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });
export const getCheckbox = (name) => screen.getByRole("checkbox", { name });
export const getRadio = (name) => screen.getByRole("radio", { name });
