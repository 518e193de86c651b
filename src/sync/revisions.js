/** Downloads the profile if the stored one is not at `profileRevision`. */
export async function refreshProfile(
  { api, metadata, onProfile },
  profileRevision,
) {
  if (metadata.getSyncState().profileRevision === profileRevision) return;
  await onProfile(await api.GET("/me"));
  await metadata.updateSyncState({ profileRevision });
}

/** Downloads the service directory if the stored one is not at `servicesRevision`. */
export async function refreshServices({ api, services }, servicesRevision) {
  if (services.hasRevision(servicesRevision)) return;
  const { items } = await api.GET("/services");
  await services.replaceServices(items, servicesRevision);
}
