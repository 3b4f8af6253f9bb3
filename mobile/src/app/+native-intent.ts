// Any web page can open a link to the app. Following it would let the page start the microphone.
export const redirectSystemPath = ({ initial }: { initial: boolean }) => (initial ? '/' : null);
