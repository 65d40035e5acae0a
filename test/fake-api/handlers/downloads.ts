/** Fields that are added to the fake's `state`. */
export function createDownloadState() {
  return {};
}

export const downloadEndpoints = [];
