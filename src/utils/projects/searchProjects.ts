import type { Project } from '../records/project';

/** Returns the projects whose name, customer, address or notes contain every word of `query`. */
export function searchProjects(projects: Project[], query: string): Project[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return projects;
  }
  return projects.filter(({ name, customerName, jobAddress, notes }) => {
    const text = normalizeText(`${name} ${customerName} ${jobAddress} ${notes}`);
    return words.every(word => text.includes(word));
  });
}

/** Removes letter case, accents and apostrophes, which iOS types in their curly form. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
