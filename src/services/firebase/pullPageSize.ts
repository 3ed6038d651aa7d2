/** Documents per pull request. A page has to arrive within the request timeout on a slow link. */
export const PULL_PAGE_SIZE = 200;
