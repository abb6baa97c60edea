import AsyncStorage from "@react-native-async-storage/async-storage";
import { sampleUser } from "@tabletop/api-client/fakes";
import { ApiError } from "@tabletop/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { logOut } from "@/lib/log-out";
import { fill, pass, press, renderApp } from "@/testing/render-app";

const unverified = () => sampleUser({ emailVerified: false });

function refuse(code, details) {
  return () => {
    throw new ApiError(code, details);
  };
}

async function logIn() {
  await fill("E-mail", " Wren@Example.com ");
  await fill("Password", "correct horse");
  await press("Log in");
}

async function fillSignUp() {
  await fill("Display name", "Wren");
  await fill("E-mail", "wren@example.com");
  await fill("Password", "correct horse");
}

describe("login", () => {
  test("resumes a link that was opened while signed out", async () => {
    const app = await renderApp("/profile", { signedIn: false });
    expect(app.pathname()).toBe("/login");
    await logIn();
    expect(app.pathname()).toBe("/profile");
    expect(app.callsTo("logIn")[0].body.email).toBe("wren@example.com");
  });

  test("keeps what was typed after a wrong password, and shows a wait", async () => {
    const app = await renderApp("/login", { signedIn: false });
    app.routes.failNext("logIn", new ApiError("wrong_credentials"));
    await logIn();
    expect(screen.getByText("That e-mail and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");

    app.routes.failNext("logIn", 429);
    await press("Log in");
    expect(screen.getByText(/wait 60 seconds/)).toBeOnTheScreen();
  });

  test("holds an unverified account at the banner, and Resend for 60 seconds", async () => {
    const app = await renderApp("/login", { signedIn: false, me: unverified() });
    await logIn();
    expect(app.pathname()).toBe("/login");

    await press("Resend verification");
    expect(screen.getByText("Verification e-mail sent to wren@example.com.")).toBeOnTheScreen();
    await pass(59_000);
    expect(screen.getByRole("button", { name: /Resend verification/ })).toBeDisabled();
    await pass(1500);
    expect(screen.getByRole("button", { name: "Resend verification" })).toBeEnabled();

    await press("Browse for now");
    expect(app.pathname()).toBe("/");
  });

  test("counts down the wait that the server still holds", async () => {
    const app = await renderApp("/login", { me: unverified() });
    app.routes.failNext("resendVerification", new ApiError("rate_limited", { retryAfterSec: 17 }));
    await press("Resend verification");
    expect(screen.getByRole("button", { name: "Resend verification (17 s)" })).toBeDisabled();
  });

  test("says that it cancelled a deletion", async () => {
    const app = await renderApp("/login", { signedIn: false });
    app.routes.handlers.logIn = () => ({ token: "t", user: app.world.me, deletionCancelled: true });
    await logIn();
    expect(app.pathname()).toBe("/");
    expect(screen.getByText(/deletion of your account is cancelled/)).toBeOnTheScreen();
  });

  test("starts at the Feed after a logout, which leaves no token behind", async () => {
    const app = await renderApp("/profile");
    await act(async () => logOut());
    await pass(10);
    expect(app.pathname()).toBe("/login");
    expect(app.callsTo("logOut")).toHaveLength(1);
    expect(await AsyncStorage.getItem("session")).not.toContain("fake-token");
    await logIn();
    expect(app.pathname()).toBe("/");
  });
});

describe("sign-up", () => {
  test("names each bad field and sends nothing", async () => {
    const app = await renderApp("/sign-up", { signedIn: false });
    await fill("E-mail", "wren");
    await fill("Password", "short");
    await press("Sign up");
    expect(screen.getByText("Display name is required.")).toBeOnTheScreen();
    expect(screen.getByText(/E-mail must look like/)).toBeOnTheScreen();
    expect(screen.getByText(/Password needs at least 8/)).toBeOnTheScreen();
    expect(app.callsTo("signUp")).toEqual([]);
  });

  test("shows a taken address once, until it is changed", async () => {
    const app = await renderApp("/sign-up", { signedIn: false });
    app.routes.handlers.signUp = refuse("email_taken");
    await fillSignUp();
    await press("Sign up");
    expect(screen.getByText(/already exists/)).toBeOnTheScreen();
    await fill("E-mail", "other@example.com");
    expect(screen.queryByText(/already exists/)).toBeNull();
  });

  test("posts once on a double tap, then waits for the verification", async () => {
    const app = await renderApp("/sign-up", { signedIn: false });
    await fillSignUp();
    const button = screen.getByRole("button", { name: "Sign up" });
    fireEvent.press(button);
    fireEvent.press(button);
    await pass(10);
    expect(app.callsTo("signUp")).toMatchObject([{ body: { timezone: "Europe/Berlin" } }]);
    expect(await screen.findByText("wren@example.com")).toBeOnTheScreen();

    await press("I've verified");
    expect(screen.getByText(/Not verified yet/)).toBeOnTheScreen();
    app.world.me.emailVerified = true;
    await press("I've verified");
    expect(app.pathname()).toBe("/");
  });
});

describe("mailed links", () => {
  test.each([
    [false, "E-mail verified"],
    [true, "Already verified"],
  ])("verification waits for Confirm (already verified: %s)", async (alreadyVerified, title) => {
    const app = await renderApp("/verify?token=abc_-1.", { signedIn: false });
    app.routes.handlers.verifyEmail = () => ({ alreadyVerified });
    expect(app.callsTo("verifyEmail")).toEqual([]);
    await press("Confirm");
    expect(app.callsTo("verifyEmail")).toMatchObject([{ body: { token: "abc_-1" } }]);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test("an expired verification link offers a new one", async () => {
    const app = await renderApp("/verify?token=old", { me: unverified() });
    app.routes.handlers.verifyEmail = refuse("link_expired");
    await press("Confirm");
    expect(screen.getByRole("button", { name: "Resend verification" })).toBeEnabled();
  });

  test("a forgotten password gets a link", async () => {
    const app = await renderApp("/forgot-password", { signedIn: false });
    app.routes.handlers.forgotPassword = () => {};
    await fill("E-mail", "wren@example.com");
    await press("Send reset link");
    expect(screen.getByText(/If wren@example.com has an account/)).toBeOnTheScreen();
  });

  test("someone still logged in finds their address filled in", async () => {
    await renderApp("/forgot-password");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("wren@example.com");
    expect(screen.queryByText("Back to login")).toBeNull();
  });

  test("a reset ends the login on this device", async () => {
    const app = await renderApp("/reset-password?token=abc");
    app.routes.handlers.resetPassword = () => {};
    await fill("New password", " spaces stay ");
    await press("Save password");
    expect(app.callsTo("resetPassword")[0].body).toEqual({
      token: "abc",
      password: " spaces stay ",
    });
    expect(screen.getByRole("button", { name: "Log in" })).toBeOnTheScreen();
  });
});
