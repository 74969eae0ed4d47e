import multipart from "@fastify/multipart";
import { LIMITS } from "@wagday/core";
import { uuid } from "@wagday/core/schemas";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { toThumbnail } from "../services/images";
import { readPhoto, storePhoto } from "../services/photos";
import type { Ports } from "../services/ports";
import { Problem } from "../services/problem";
import type { Api } from "./api";

async function uploadIn(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === "file") return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Problem(413, "That photo is too large. Keep it to 2 MB.");
    }
  }
  throw new Problem(400, "Send one photo as multipart form data, in a field named “file”.");
}

export function mediaRoutes(api: Api, ports: Ports): void {
  // A scope of its own, so that no other route takes multipart bodies.
  api.register(async (uploads: Api) => {
    await uploads.register(multipart, {
      limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5 },
    });

    uploads.post(
      "/media",
      {
        schema: {
          summary: "Store a photo, sent as the multipart field `file`",
          consumes: ["multipart/form-data"],
          response: { 200: z.object({ url: z.string() }) },
        },
      },
      async (request) => ({
        url: await storePhoto(ports, request.caller, await uploadIn(request)),
      }),
    );
  });

  api.get(
    "/media/:id",
    {
      schema: {
        summary: "Read a photo that you uploaded, or that belongs to your dog",
        params: z.object({ id: uuid }),
        querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
      },
    },
    async (request, reply) => {
      const { jpeg } = await readPhoto(ports, request.caller, request.params.id);
      return reply
        .type("image/jpeg")
        .headers({ "cache-control": "private, max-age=31536000", vary: "Authorization, Origin" })
        .send(request.query.size === "thumbnail" ? await toThumbnail(jpeg) : jpeg);
    },
  );
}
