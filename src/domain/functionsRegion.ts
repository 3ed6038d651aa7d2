/** The region in which the Cloud Functions are deployed, and in which the app calls them. */
export const FUNCTIONS_REGION = 'us-central1';
