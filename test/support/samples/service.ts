export const serviceSamples = {
  checkHealth: () => ({}),
  getPrivacyPage: () => ({}),
};
