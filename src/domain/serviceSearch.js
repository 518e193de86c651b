import Fuse from "fuse.js";

import { formatNeeds } from "./caseLabels";
import { splitIntoChunks } from "./chunks";

const CHUNK_SIZE = 50;
const KEYS = [
  { name: "name", weight: 4 },
  { name: "needs", getFn: (service) => formatNeeds(service.categories) },
  { name: "address" },
];
const FUSE_OPTIONS = {
  keys: KEYS,
  threshold: 0.24,
  ignoreLocation: true,
  ignoreDiacritics: true,
  includeScore: true,
  shouldSort: false,
};

function buildExpression(query) {
  return {
    $and: query
      .split(/\s+/)
      .map((word) => ({ $or: KEYS.map(({ name }) => ({ [name]: word })) })),
  };
}

/**
 * Resolves with the `services` that match every word of `query`, best first. It yields to the event
 * loop between chunks, so a large directory never blocks typing, and stops early if `signal` aborts.
 */
export async function searchServices(services, query, signal) {
  const expression = buildExpression(query);
  const matches = [];
  for (const chunk of splitIntoChunks(services, CHUNK_SIZE)) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) break;
    matches.push(...new Fuse(chunk, FUSE_OPTIONS).search(expression));
  }
  return matches
    .sort((first, second) => first.score - second.score)
    .map(({ item }) => item);
}

/** Returns the `services` that help with any of `needs`, or all of them if `needs` is empty. */
export function filterServicesByNeeds(services, needs) {
  if (needs.length === 0) return services;
  return services.filter(({ categories }) =>
    categories.some((category) => needs.includes(category)),
  );
}
