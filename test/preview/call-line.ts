import { CALL } from '@multitool/contract';

/** Puts a call's socket through a line that can be cut and mended. It restarts the app. */
export async function cuttableLine({ page, launch }) {
  let isCut = false;
  let ends = [];
  await page.routeWebSocket(`**${CALL.path}`, (phone) => {
    if (isCut) void phone.close();
    else ends = [phone, phone.connectToServer()];
  });
  await launch();
  return {
    async cut() {
      isCut = true;
      await Promise.all(ends.map((end) => end.close()));
    },
    mend: () => (isCut = false),
  };
}
