import { splitIntoChunks } from "~/domain/chunks";

import { createRecordStore } from "./recordStore";

// Keeps a page of maximum-length services under Android's limit of about 2 MB per row.
const PAGE_SIZE = 200;

/** Returns the services in the Map `pages`, in directory order. An interrupted update can leave one in two pages. */
export function listServices(pages) {
  const services = [...pages.values()]
    .sort((first, second) => Number(first.id) - Number(second.id))
    .flatMap((page) => page.services);
  return [
    ...new Map(services.map((service) => [service.id, service])).values(),
  ];
}

/** Holds the service directory as pages of `{ id, revision, pageCount, services }`. */
export function createServiceStore({ collection }) {
  const records = createRecordStore(collection);

  return {
    ...records,

    /** Reports whether every page of `revision` is loaded, and no other. */
    hasRevision(revision) {
      const pages = records.getRecords();
      return (
        pages.length > 0 &&
        pages.every(
          (page) =>
            page.revision === revision && page.pageCount === pages.length,
        )
      );
    },

    async replaceServices(services, revision) {
      const chunks =
        services.length > 0 ? splitIntoChunks(services, PAGE_SIZE) : [[]];
      const pageCount = chunks.length;
      await records.updateRecords(() =>
        chunks.map((chunk, index) => ({
          id: String(index),
          revision,
          pageCount,
          services: chunk,
        })),
      );
      const storedIds = [
        ...records.getState().records.keys(),
        ...records.getUnloadedIds(),
      ];
      await records.deleteRecords(
        storedIds.filter((id) => Number(id) >= pageCount),
      );
    },
  };
}
