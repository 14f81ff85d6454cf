export function respondToHelpNowLaunchRequests() {}
