import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const LAUNCH_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // Otherwise every new window loads the address bar's pop-ups in processes of their own.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,Translate,MediaRouter,OptimizationHints',
];

/** Returns Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
