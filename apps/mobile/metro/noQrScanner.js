// expo-camera's own scanner fetches a worker from a CDN on import. The app scans nothing.
export function useWebQRScanner() {}
