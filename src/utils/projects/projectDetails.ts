import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import type { Project } from '../records/project';
import { formatNumber } from '../units/format';

export type ProjectDetails = Pick<Project, 'name' | 'customerName' | 'jobAddress' | 'notes'>;

export const DETAIL_LABELS: Record<keyof ProjectDetails, string> = {
  name: 'Project name',
  customerName: 'Customer',
  jobAddress: 'Job address',
  notes: 'Notes',
};

export function getDetails(project: Project | undefined): ProjectDetails {
  const { name = '', customerName = '', jobAddress = '', notes = '' } = project ?? {};
  return { name, customerName, jobAddress, notes };
}

export function trimDetails({ name, customerName, jobAddress, notes }: ProjectDetails): ProjectDetails {
  return { name: name.trim(), customerName: customerName.trim(), jobAddress: jobAddress.trim(), notes: notes.trim() };
}

export function getLengthError(text: string, maxLength = MAX_NAME_LENGTH): string | undefined {
  return text.trim().length > maxLength ? `Use ${formatNumber(maxLength, 0)} characters or fewer` : undefined;
}

export function getNameError(name: string): string | undefined {
  return name.trim() === '' ? 'Type a name' : getLengthError(name);
}

/** Returns a message for each invalid field, and no key for a valid one. */
export function validateDetails(details: ProjectDetails): Partial<ProjectDetails> {
  const errors = {
    name: getNameError(details.name),
    customerName: getLengthError(details.customerName),
    jobAddress: getLengthError(details.jobAddress),
    notes: getLengthError(details.notes, MAX_NOTES_LENGTH),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
