export function respondToBillingLaunchRequests() {}
