export async function uploadFormOf(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob());
  return form;
}
