export function HelpNowScreen() {
  return null;
}
