/**
 * `{ total, behind }`: how many devices should have the survey's current version, and those that
 * lack it. Someone assigned who has never signed in counts as one device that is behind.
 */
export function rolloutOf(survey, assignments, members, devices) {
  const assigned = new Set(
    assignments.filter(({ active }) => active).map(({ member_id }) => member_id),
  );
  const reportsByOwner = new Map(members.map(({ user_id }) => [user_id, []]));
  for (const report of devices) reportsByOwner.get(report.owner_id)?.push(report);

  const all = members
    .filter(({ id }) => assigned.has(id))
    .flatMap(({ user_id, name }) => {
      const reports = reportsByOwner.get(user_id);
      return (reports.length ? reports : [{ doc_id: user_id }]).map((report) => ({
        id: report.doc_id,
        name,
        platform: report.platform,
        version: report.versions?.[survey.id],
        seen_at: report.reported_at,
      }));
    });
  const behind = all.filter(({ version }) => !(version >= survey.current_version));
  return { total: all.length, behind: behind.sort((a, b) => a.name.localeCompare(b.name)) };
}
