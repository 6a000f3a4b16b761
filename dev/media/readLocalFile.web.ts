export async function readLocalFile(uri) {
  return (await fetch(uri)).arrayBuffer();
}
