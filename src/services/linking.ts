export interface LinkingService {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
