import path from 'node:path';
import {IOSConfig} from 'expo/config-plugins';
import {z} from 'zod';

const textSchema = z.coerce.string().transform(text => text.replace(/^"(.*)"$/s, '$1'));
const referenceListSchema = z.array(z.object({value: z.coerce.string()})).default([]);

const projectObjectSchema = z.looseObject({
  isa: z.string(),
  path: textSchema.optional(),
  sourceTree: textSchema.optional(),
  mainGroup: z.string().optional(),
  fileRef: z.string().optional(),
  children: referenceListSchema,
  files: referenceListSchema,
  buildSettings: z
    .object({INFOPLIST_FILE: textSchema.optional(), CODE_SIGN_ENTITLEMENTS: textSchema.optional()})
    .optional(),
});

/** The objects of project.pbxproj by id. */
export type XcodeObjects = Map<string, z.infer<typeof projectObjectSchema>>;

const parsedProjectSchema = z.object({
  hash: z.object({
    project: z.object({objects: z.record(z.string(), z.record(z.string(), z.unknown()))}),
  }),
});

/** Parses the Xcode project in the ios directory of `projectRoot`. */
export function readXcodeObjects(projectRoot: string): XcodeObjects {
  const {hash} = parsedProjectSchema.parse(IOSConfig.XcodeUtils.getPbxproj(projectRoot));
  return new Map(
    Object.values(hash.project.objects)
      .flatMap(section => Object.entries(section))
      .filter(([key]) => !key.endsWith('_comment'))
      .map(([id, object]) => [id, projectObjectSchema.parse(object)]),
  );
}

export function findDanglingIds(objects: XcodeObjects): string[] {
  const ids = JSON.stringify([...objects.values()]).match(/(?<=")[0-9A-F]{24}(?=")/g) ?? [];
  return [...new Set(ids)].filter(id => !objects.has(id));
}

/** Returns the path, relative to the ios directory, of each file in the group tree, by id. */
function getFilePaths(objects: XcodeObjects): Map<string, string> {
  const filePaths = new Map<string, string>();
  function visitObject(id: string, parentPath: string): void {
    const object = objects.get(id);
    if (object?.sourceTree !== '<group>' && object?.sourceTree !== 'SOURCE_ROOT') return;
    const basePath = object.sourceTree === 'SOURCE_ROOT' ? '' : parentPath;
    const objectPath = path.join(basePath, object.path ?? '');
    if (object.isa === 'PBXFileReference') filePaths.set(id, objectPath);
    for (const child of object.children) visitObject(child.value, objectPath);
  }
  for (const {mainGroup} of objects.values()) {
    if (mainGroup !== undefined) visitObject(mainGroup, '');
  }
  return filePaths;
}

export function listReferencedFiles(objects: XcodeObjects): string[] {
  const settingFiles = [...objects.values()].flatMap(({buildSettings}) =>
    Object.values(buildSettings ?? {}),
  );
  return [...new Set([...getFilePaths(objects).values(), ...settingFiles])];
}

export function listCompiledFiles(objects: XcodeObjects): string[] {
  const filePaths = getFilePaths(objects);
  return [...objects.values()]
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files)
    .flatMap(buildFile => filePaths.get(objects.get(buildFile.value)?.fileRef ?? '') ?? []);
}
