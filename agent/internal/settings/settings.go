// Package settings holds what the user chooses at the computer. No server message changes it.
package settings

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strings"
)

// Settings is the content of settings.json.
type Settings struct {
	// ServerURL has no trailing slash. It is empty until the user sets it.
	ServerURL string `json:"serverUrl"`
	// CloudListing is false to stop all contact with the server.
	CloudListing bool `json:"cloudListing"`
	RemotePhotos bool `json:"remotePhotos"`
	// WANEchoURL answers with the caller's public address. It is empty when unused.
	WANEchoURL string `json:"wanEchoUrl"`
	// LauncherDirectories are the absolute paths that the launcher lists.
	LauncherDirectories []string `json:"folderShortcuts"`
}

// Update changes the fields that are set.
type Update struct {
	ServerURL    *string `json:"serverUrl,omitempty"`
	CloudListing *bool   `json:"cloudListing,omitempty"`
	RemotePhotos *bool   `json:"remotePhotos,omitempty"`
	WANEchoURL   *string `json:"wanEchoUrl,omitempty"`
	// AddDirectory and RemoveDirectory are absolute paths.
	AddDirectory    *string `json:"addDirectory,omitempty"`
	RemoveDirectory *string `json:"removeDirectory,omitempty"`
}

func (u Update) apply(settings Settings) (Settings, error) {
	var err error
	if u.ServerURL != nil {
		if settings.ServerURL, err = NormalizeServerURL(*u.ServerURL); err != nil {
			return settings, err
		}
	}
	if u.CloudListing != nil {
		settings.CloudListing = *u.CloudListing
	}
	if u.RemotePhotos != nil {
		settings.RemotePhotos = *u.RemotePhotos
	}
	if u.WANEchoURL != nil {
		if settings.WANEchoURL, err = normalizeEchoURL(*u.WANEchoURL); err != nil {
			return settings, err
		}
	}
	if u.AddDirectory != nil {
		if settings.LauncherDirectories, err = addDirectory(settings.LauncherDirectories, *u.AddDirectory); err != nil {
			return settings, err
		}
	}
	if u.RemoveDirectory != nil {
		settings.LauncherDirectories, err = removeDirectory(settings.LauncherDirectories, *u.RemoveDirectory)
	}
	return settings, err
}

// NormalizeServerURL returns the canonical form of a server address as a user types it.
func NormalizeServerURL(address string) (string, error) {
	parsed, err := parseSecureURL(address)
	if err != nil {
		return "", err
	}
	if parsed.RawQuery != "" || parsed.Fragment != "" {
		return "", fmt.Errorf("the server address %q must not have a ? or # part", address)
	}
	return strings.TrimRight(parsed.String(), "/"), nil
}

func normalizeEchoURL(address string) (string, error) {
	if strings.TrimSpace(address) == "" {
		return "", nil
	}
	parsed, err := parseSecureURL(address)
	if err != nil {
		return "", err
	}
	return parsed.String(), nil
}

// parseSecureURL assumes https for an address without a scheme, and allows http only to loopback.
func parseSecureURL(address string) (*url.URL, error) {
	absolute := strings.TrimSpace(address)
	if !strings.Contains(absolute, "://") {
		absolute = "https://" + absolute
	}
	parsed, err := url.Parse(absolute)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return nil, fmt.Errorf("%q is not a web address such as https://hostdeck.example.com", address)
	}
	if parsed.User != nil {
		return nil, errors.New("the address must not contain a user name or password")
	}
	parsed.Host = strings.ToLower(parsed.Host)
	if parsed.Scheme == "http" && !isLoopback(parsed.Hostname()) {
		return nil, fmt.Errorf("%s is not encrypted: use https:// (http:// works only for this computer itself)", parsed)
	}
	return parsed, nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

func addDirectory(directories []string, path string) ([]string, error) {
	path = filepath.Clean(path)
	if info, err := os.Stat(path); err != nil || !info.IsDir() || !filepath.IsAbs(path) {
		return nil, fmt.Errorf("%s is not a folder", path)
	}
	if slices.Contains(directories, path) {
		return directories, nil
	}
	return append(slices.Clone(directories), path), nil
}

func removeDirectory(directories []string, path string) ([]string, error) {
	index := slices.Index(directories, filepath.Clean(path))
	if index < 0 {
		return nil, fmt.Errorf("%s is not among the folder shortcuts", path)
	}
	return slices.Delete(slices.Clone(directories), index, index+1), nil
}
