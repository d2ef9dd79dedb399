/** A phone runs one copy of the app, so nothing else can hold its database. */
export async function claimDatabase(_name: string): Promise<void> {}
