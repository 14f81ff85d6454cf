export interface SplashScreen {
  hideSplash(): void;
}
