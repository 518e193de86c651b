import AcceptInvitation from "~/scenes/AcceptInvitation";
import ForgotPassword from "~/scenes/ForgotPassword";
import ResetPassword from "~/scenes/ResetPassword";
import SecondFactorSetup from "~/scenes/SecondFactorSetup";
import SignIn from "~/scenes/SignIn";
import VerifyCode from "~/scenes/VerifyCode";

export const SIGNED_OUT_SCREENS = {
  SignIn,
  VerifyCode,
  AcceptInvitation,
  SecondFactorSetup,
  ForgotPassword,
  ResetPassword,
};
