const GRPC_NOT_FOUND = 5;
const GRPC_FAILED_PRECONDITION = 9;

/** Resolves to false, having written nothing, when the document is absent or fails `precondition`. */
export async function updateIfPresent(reference, changes, precondition = { exists: true }) {
  try {
    await reference.update(changes, precondition);
    return true;
  } catch (error) {
    if ([GRPC_NOT_FOUND, GRPC_FAILED_PRECONDITION].includes(error.code)) return false;
    throw error;
  }
}
