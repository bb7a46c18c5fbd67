import { once } from "node:events";
import { createServer } from "node:http";
import serve from "serve-handler";

/** Serves an exported web build on a free port of this machine. Set `folder` to serve another. */
export async function serveSite(folder = "dist") {
  const server = createServer((request, response) =>
    serve(request, response, { public: site.folder, etag: true }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const site = {
    folder,
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return site;
}
