import { isStaffResourceName, type StaffResourceName } from '@domivo/domain';

/** Returns "flats" for "/staff/flats/:id", and throws for an unlisted name. */
export function getResourceName(url: string): StaffResourceName {
  const resourceName = /^\/staff\/([^/]+)/.exec(url)?.[1] ?? '';
  if (!isStaffResourceName(resourceName)) {
    throw new Error(
      `staff route url=${url} is not under /staff/<key of STAFF_RESOURCES>`,
    );
  }
  return resourceName;
}
