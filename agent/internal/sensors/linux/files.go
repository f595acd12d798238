package linux

import (
	"io/fs"
	"strconv"
	"strings"

	"golang.org/x/sys/unix"
)

// readFile reads the file at path below the root directory. It makes four system calls, where
// os.ReadFile makes ten: it omits fstat and the attempt to register the file with the poller.
func (s *System) readFile(path string) (string, error) {
	descriptor, err := unix.Open(s.root+path, unix.O_RDONLY|unix.O_CLOEXEC, 0)
	if err != nil {
		return "", &fs.PathError{Op: "open", Path: path, Err: err}
	}
	defer func() { _ = unix.Close(descriptor) }()

	var content strings.Builder
	var buffer [2048]byte
	for {
		byteCount, err := unix.Read(descriptor, buffer[:])
		if err != nil {
			return "", &fs.PathError{Op: "read", Path: path, Err: err}
		}
		if byteCount == 0 {
			return content.String(), nil
		}
		content.Write(buffer[:byteCount])
	}
}

// splitFields fills fields with the first space-separated fields of line, without allocating.
// It reports whether line has that many fields.
func splitFields(line string, fields []string) bool {
	for index := range fields {
		fields[index], line, _ = strings.Cut(strings.TrimLeft(line, " "), " ")
		fields[index] = strings.TrimSuffix(fields[index], "\n")
		if fields[index] == "" {
			return false
		}
	}
	return true
}

// parseCount returns 0 for a field that is not an unsigned integer.
func parseCount(field string) uint64 {
	count, err := strconv.ParseUint(field, 10, 64)
	if err != nil {
		return 0
	}
	return count
}
