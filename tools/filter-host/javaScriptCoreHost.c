/*
 * Hosts the filter bundle through JavaScriptCore's C API, as the iOS extension does. The `jsc` shell
 * would add globals that iOS lacks, cannot map a file, and uses far more memory.
 *
 * Usage: javaScriptCoreHost <bundle>. Frames on stdin and stdout are three uint32 values (kind, JSON
 * length, bytes length), then the JSON and the bytes. javaScriptCoreEngine.ts is the other side.
 */
#include <fcntl.h>
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/mman.h>
#include <time.h>
#include <unistd.h>

/* Declared here, so that the runtime library is enough. Every engine type is an opaque pointer. */
typedef const void *Ref;
typedef Ref (*Callback)(Ref, Ref, Ref, size_t, const Ref[], Ref *);
Ref JSGlobalContextCreate(Ref);
Ref JSContextGetGlobalObject(Ref);
Ref JSEvaluateScript(Ref, Ref, Ref, Ref, int, Ref *);
Ref JSStringCreateWithUTF8CString(const char *);
size_t JSStringGetMaximumUTF8CStringSize(Ref);
size_t JSStringGetUTF8CString(Ref, char *, size_t);
void JSStringRelease(Ref);
Ref JSValueMakeNull(Ref);
Ref JSValueMakeString(Ref, Ref);
bool JSValueIsObject(Ref, Ref);
Ref JSValueToStringCopy(Ref, Ref, Ref *);
Ref JSObjectGetProperty(Ref, Ref, Ref, Ref *);
void JSObjectSetProperty(Ref, Ref, Ref, Ref, unsigned, Ref *);
Ref JSObjectMakeFunctionWithCallback(Ref, Ref, Callback);
Ref JSObjectCallAsFunction(Ref, Ref, Ref, size_t, const Ref[], Ref *);
Ref JSObjectMakeArrayBufferWithBytesNoCopy(Ref, void *, size_t, void (*)(void *, void *), void *, Ref *);
void *JSObjectGetArrayBufferBytesPtr(Ref, Ref, Ref *);
size_t JSObjectGetArrayBufferByteLength(Ref, Ref, Ref *);

/* With MAPPED_FILE the bytes are a path. DONE ends a delivery, and its JSON is the milliseconds. */
enum FrameKind { NO_BYTES, INLINE_BYTES, MAPPED_FILE, DONE };

static void writeFrame(uint32_t kind, const char *json, const void *bytes, uint32_t byteCount) {
  uint32_t header[] = {kind, strlen(json), byteCount};
  fwrite(header, sizeof header, 1, stdout);
  fputs(json, stdout);
  if (byteCount > 0) fwrite(bytes, byteCount, 1, stdout);
}

static char *readText(FILE *file, size_t length) {
  char *text = calloc(length + 1, 1);
  if (text == NULL || fread(text, 1, length, file) != length) exit(EXIT_FAILURE);
  return text;
}

static char *copyText(Ref context, Ref value) {
  Ref string = JSValueToStringCopy(context, value, NULL);
  size_t capacity = JSStringGetMaximumUTF8CStringSize(string);
  char *text = malloc(capacity);
  JSStringGetUTF8CString(string, text, capacity);
  JSStringRelease(string);
  return text;
}

static void exitOnException(Ref context, Ref exception) {
  if (exception == NULL) return;
  fprintf(stderr, "%s\n", copyText(context, exception));
  exit(EXIT_FAILURE);
}

static Ref sendToHost(Ref context, Ref function, Ref self, size_t count, const Ref arguments[], Ref *exception) {
  char *json = copyText(context, arguments[0]);
  if (JSValueIsObject(context, arguments[1])) {
    size_t byteCount = JSObjectGetArrayBufferByteLength(context, arguments[1], NULL);
    writeFrame(INLINE_BYTES, json, JSObjectGetArrayBufferBytesPtr(context, arguments[1], NULL), byteCount);
  } else {
    writeFrame(NO_BYTES, json, NULL, 0);
  }
  free(json);
  return JSValueMakeNull(context);
}

static void freeBytes(void *bytes, void *unused) { free(bytes); }

static void unmapBytes(void *bytes, void *length) { munmap(bytes, (size_t)length); }

static Ref createBuffer(Ref context, uint32_t kind, char *bytes, size_t length) {
  if (kind == INLINE_BYTES) return JSObjectMakeArrayBufferWithBytesNoCopy(context, bytes, length, freeBytes, NULL, NULL);
  Ref buffer = JSValueMakeNull(context);
  if (kind == MAPPED_FILE) {
    int descriptor = open(bytes, O_RDONLY);
    size_t size = lseek(descriptor, 0, SEEK_END);
    void *mapping = mmap(NULL, size, PROT_READ, MAP_PRIVATE, descriptor, 0);
    if (mapping == MAP_FAILED) exit(EXIT_FAILURE);
    close(descriptor);
    unlink(bytes);
    buffer = JSObjectMakeArrayBufferWithBytesNoCopy(context, mapping, size, unmapBytes, (void *)size, NULL);
  }
  free(bytes);
  return buffer;
}

static double getCpuTimeMs(void) {
  struct timespec time;
  clock_gettime(CLOCK_PROCESS_CPUTIME_ID, &time);
  return time.tv_sec * 1e3 + time.tv_nsec / 1e6;
}

static void evaluateFile(Ref context, const char *path) {
  FILE *file = fopen(path, "rb");
  if (file == NULL) exit(EXIT_FAILURE);
  fseek(file, 0, SEEK_END);
  size_t length = ftell(file);
  rewind(file);
  char *text = readText(file, length);
  fclose(file);
  Ref source = JSStringCreateWithUTF8CString(text), exception = NULL;
  free(text);
  JSEvaluateScript(context, source, NULL, NULL, 1, &exception);
  JSStringRelease(source);
  exitOnException(context, exception);
}

int main(int argc, char *argv[]) {
  if (argc != 2) return EXIT_FAILURE;
  Ref context = JSGlobalContextCreate(NULL), global = JSContextGetGlobalObject(context);
  Ref sendName = JSStringCreateWithUTF8CString("sendToHost");
  JSObjectSetProperty(context, global, sendName, JSObjectMakeFunctionWithCallback(context, sendName, sendToHost), 0, NULL);
  evaluateFile(context, argv[1]);
  Ref receive = JSObjectGetProperty(context, global, JSStringCreateWithUTF8CString("receiveFromHost"), NULL);

  uint32_t header[3];
  while (fread(header, sizeof header, 1, stdin) == 1) {
    char *json = readText(stdin, header[1]), *bytes = readText(stdin, header[2]), elapsed[32];
    double startedAt = getCpuTimeMs();
    Ref string = JSStringCreateWithUTF8CString(json), exception = NULL;
    Ref arguments[] = {JSValueMakeString(context, string), createBuffer(context, header[0], bytes, header[2])};
    JSStringRelease(string);
    free(json);
    JSObjectCallAsFunction(context, receive, NULL, 2, arguments, &exception);
    exitOnException(context, exception);
    snprintf(elapsed, sizeof elapsed, "%f", getCpuTimeMs() - startedAt);
    writeFrame(DONE, elapsed, NULL, 0);
    fflush(stdout);
  }
  return EXIT_SUCCESS;
}
