const { execFileSync } = require('node:child_process');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', [
    '-c',
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
  ])
    .toString()
    .trim();

/** Chromium with a fake camera that shows the one-frame video `cameraFile`. */
const launchOptions = (cameraFile) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ],
});

module.exports = { launchOptions };
