export interface PlatformSettings {
  commissionCents: number;
  currency: string;
}
